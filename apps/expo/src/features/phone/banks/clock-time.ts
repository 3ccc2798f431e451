/** "18:30" as "6:30 PM", and "09:00" as "9 AM". */
export function clockTime(timeOfDay: string): string {
  const [hour = 0, minute = 0] = timeOfDay.split(":").map(Number);
  const minutes = minute ? timeOfDay.slice(2) : "";
  return `${hour % 12 || 12}${minutes} ${hour % 24 < 12 ? "AM" : "PM"}`;
}
