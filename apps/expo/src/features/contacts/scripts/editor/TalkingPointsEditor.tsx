// What to say if a voter asks, by topic.
import type { ReactElement } from "react";

import { SCRIPT_LIMITS } from "@field/validators/contacts/script-content";
import type { TalkingPoint } from "@field/validators/contacts/scripts";

import {
  Button,
  Card,
  Field,
  IconButton,
  Row,
  Section,
  Text,
} from "~/components/ui";

interface TalkingPointsEditorProps {
  points: TalkingPoint[];
  errorAt: (position: number, field: string) => string | undefined;
  onChange: (points: TalkingPoint[]) => void;
}

export function TalkingPointsEditor({
  points,
  errorAt,
  onChange,
}: TalkingPointsEditorProps): ReactElement {
  const input = (position: number, field: keyof TalkingPoint) => ({
    value: points[position]![field],
    error: errorAt(position, field),
    onChangeText: (typed: string) =>
      onChange(
        points.map((point, at) =>
          at === position ? { ...point, [field]: typed } : point,
        ),
      ),
  });
  return (
    <Section label="Talking points">
      {points.map((_, position) => (
        <Card key={position} aria-label={`Talking point ${position + 1}`}>
          <Row spread>
            <Text variant="strong">Talking point {position + 1}</Text>
            <IconButton
              icon="trash-2"
              variant="plain"
              label="Remove talking point"
              onPress={() =>
                onChange(points.filter((_, at) => at !== position))
              }
            />
          </Row>
          <Field label="Topic" {...input(position, "title")} />
          <Field label="What to say" multiline {...input(position, "text")} />
        </Card>
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label="Add a talking point"
        disabled={points.length >= SCRIPT_LIMITS.talkingPoints}
        onPress={() => onChange([...points, { title: "", text: "" }])}
      />
    </Section>
  );
}
