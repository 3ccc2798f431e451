/** Every passage of the starter scripts, in Spanish. */
export const STARTER_SPANISH = Object.entries({
  "Hi, is this {firstName}? My name is {callerName}, and I'm a volunteer with {campaignName}.\n\nI'm out talking with neighbors about this election. Do you have a minute?":
    "Hola, ¿es usted {firstName}? Me llamo {callerName} y hago voluntariado con {campaignName}.\n\nEstoy hablando con los vecinos sobre estas elecciones. ¿Tiene un minuto?",
  "Hi, is this {firstName}? My name is {callerName}, and I'm a volunteer with {campaignName}.\n\nWe're asking neighbors in {city} what matters to them this election. Do you have a minute?":
    "Hola, ¿hablo con {firstName}? Me llamo {callerName} y hago voluntariado con {campaignName}.\n\nEstamos preguntando a los vecinos de {city} qué les importa en estas elecciones. ¿Tiene un minuto?",
  "Hi, is this {firstName}? My name is {callerName}, and I'm a volunteer with {campaignName}.\n\nI'm not calling for money. I'd like to hear what you want to see change in {city}. Do you have a few minutes?":
    "Hola, ¿hablo con {firstName}? Me llamo {callerName} y hago voluntariado con {campaignName}.\n\nNo llamo para pedir dinero. Quisiera saber qué le gustaría que cambiara en {city}. ¿Tiene unos minutos?",
  "Hi, is this {firstName}? My name is {callerName}, and I'm a volunteer with {campaignName}.\n\nA lot of your neighbors are voting in this election, and I'm calling to help you make your plan.":
    "Hola, ¿hablo con {firstName}? Me llamo {callerName} y hago voluntariado con {campaignName}.\n\nMuchos de sus vecinos van a votar en estas elecciones, y le llamo para ayudarle a hacer su plan.",
  "Hi {firstName}, this is {callerName}, a volunteer with {campaignName}. I'm calling to hear what matters to you this election. Sorry I missed you. We'll try again soon.":
    "Hola, {firstName}. Soy {callerName} y hago voluntariado con {campaignName}. Llamo para saber qué le importa en estas elecciones. Siento que no pudiéramos hablar. Volveremos a llamar pronto.",
  "Hi {firstName}, this is {callerName}, a volunteer with {campaignName}. I'd like to hear what you want to see change in {city}. We'll try you again soon.":
    "Hola, {firstName}. Soy {callerName} y hago voluntariado con {campaignName}. Quisiera saber qué le gustaría que cambiara en {city}. Volveremos a llamar pronto.",
  "Hi {firstName}, this is {callerName}, a volunteer with {campaignName}. The election is almost here. Please take a minute today to plan when and how you'll vote. Thank you for being a voter.":
    "Hola, {firstName}. Soy {callerName} y hago voluntariado con {campaignName}. Ya casi son las elecciones. Tómese hoy un minuto para planear cuándo y cómo va a votar. Gracias por votar.",
  "Hi {firstName}, this is {callerName}, a volunteer with {campaignName}. Thank you for your time today. Reply here with any question. Paid for by {campaignName}.":
    "Hola, {firstName}. Soy {callerName} y hago voluntariado con {campaignName}. Gracias por su tiempo. Si tiene alguna pregunta, responda aquí. Pagado por {campaignName}.",
  "Paid for by {campaignName}.": "Pagado por {campaignName}.",
  "How did you get my number?": "¿Cómo consiguió mi número?",
  "Campaigns work from the list of registered voters. If you'd rather not hear from us, I can take you off our list right now.":
    "Las campañas usan la lista de votantes registrados. Si prefiere que no le llamemos, puedo quitar su número de nuestra lista ahora mismo.",
  "A question that you can't answer": "Una pregunta que no sabes responder",
  "That's a good question, and I don't want to guess. May I have someone from {campaignName} get back to you?":
    "Es una buena pregunta y no quiero adivinar. ¿Puedo pedir que alguien de {campaignName} se comunique con usted?",
  "Cost of living": "Costo de vida",
  Schools: "Escuelas",
  Roads: "Calles y carreteras",
  "Public safety": "Seguridad pública",
  "Health care": "Atención médica",
  "Something else": "Otro tema",
  Yes: "Sí",
  No: "No",
  "Not sure": "No sabe",
  Maybe: "Tal vez",
  "Can we count on your vote?": "¿Podemos contar con su voto?",
  "Wonderful! Would you like to help?": "¡Qué bien! ¿Le gustaría ayudar?",
  Volunteer: "Hacer voluntariado",
  "Yard sign": "Poner un letrero",
  Donate: "Donar",
  "What would help you decide?": "¿Qué le ayudaría a decidir?",
  "Which issues matter most to you?": "¿Qué temas le importan más?",
  "Thank you for your time, {firstName}. Have a good day!":
    "Gracias por su tiempo, {firstName}. ¡Que tenga un buen día!",
  "What is the biggest issue for you this year?":
    "¿Cuál es el tema más importante para usted este año?",
  "How has that affected you, or someone close to you?":
    "¿Cómo le ha afectado a usted o a alguien cercano?",
  "May I tell you why I volunteer? … Having heard that, could you see yourself voting with us?":
    "¿Le puedo contar por qué colaboro? … Después de oír esto, ¿cree que podría votar con nosotros?",
  "That's fair. What is holding you back?": "Lo entiendo. ¿Qué le hace dudar?",
  "Thank you for being so open, {firstName}. I'll pass on what you told me.":
    "Gracias por su franqueza, {firstName}. Transmitiré lo que me dijo.",
  "How do you plan to vote?": "¿De qué manera piensa votar?",
  "On election day": "El día de las elecciones",
  "Early, in person": "Por adelantado, en persona",
  "By mail": "Por correo",
  "Already voted": "Ya votó",
  "Not voting": "No va a votar",
  "What time of day will you go?": "¿A qué hora piensa ir?",
  Morning: "Por la mañana",
  Midday: "Al mediodía",
  "After work": "Después del trabajo",
  "How will you get there?": "¿Cómo va a llegar?",
  Drive: "En carro",
  "Walk or transit": "A pie o en transporte público",
  "Needs a ride": "Necesita transporte",
  "When will you send your ballot back?": "¿Cuándo va a enviar su boleta?",
  Today: "Hoy",
  "This week": "Esta semana",
  "Has no ballot yet": "Aún no tiene boleta",
  "May I ask what is in the way?": "¿Puedo preguntar qué se lo impide?",
  "Thank you for being a voter, {firstName}. Could you remind three friends to make their plans too?":
    "Gracias por votar, {firstName}. ¿Podría recordarles a tres amistades que también hagan su plan?",
}).map(([original, text]) => ({ original, text }));
