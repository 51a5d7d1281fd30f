import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="strong">
        {title}
      </Text>
      <Stack>{children}</Stack>
    </Stack>
  );
}
