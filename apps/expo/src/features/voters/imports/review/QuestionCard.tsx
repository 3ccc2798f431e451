// Something that the file leaves open.
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, CheckRow, Text } from "~/components/ui";
import { palette } from "~/styles";
import type { Review } from "./use-review";

interface QuestionCardProps {
  question: Review["questions"][number];
  answer: string | undefined;
  onAnswer: (answer: string) => void;
}

export function QuestionCard({
  question,
  answer,
  onAnswer,
}: QuestionCardProps): ReactElement {
  return (
    <Card accent={answer ? palette.good : palette.caution}>
      <Text variant="strong">{question.text}</Text>
      <View role="radiogroup" aria-label={question.text}>
        {question.options.map(({ value, label }) => (
          <CheckRow
            key={value}
            role="radio"
            label={label}
            checked={value === answer}
            onChange={() => onAnswer(value)}
          />
        ))}
      </View>
    </Card>
  );
}
