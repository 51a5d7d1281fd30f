import type { MlsChoice } from '@mls/core/contracts';
import { Row, Stack, Text } from '@/components/ui';
import { INVENTED_NOTE } from '@/utils/mlsText';

interface Props {
  choices: MlsChoice[];
  value: string;
  error?: string;
  onChange: (mlsId: string) => void;
}

export function MlsPicker({ choices, value, error, onChange }: Props) {
  return (
    <Stack gap="xs">
      <Text variant="label">Your MLS</Text>
      <Stack role="radiogroup" aria-label="Your MLS">
        {choices.map(({ id, name, invented }) => (
          <Row
            key={id}
            label={name}
            description={invented ? INVENTED_NOTE : undefined}
            selected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </Stack>
      {error !== undefined && (
        <Text role="alert" variant="caption" tone="error">
          {error}
        </Text>
      )}
    </Stack>
  );
}
