import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, Ref } from 'react';
import type { View } from 'react-native';
import { colors } from '../../theme';
import { CallOffice } from '../CallButtons';
import { InvalidContext } from '../inputs/inputStyles';
import { Inline, Stack } from '../Layout';
import { Text } from '../Text';

interface Props extends PropsWithChildren {
  label?: string;
  hint?: string;
  error?: string;
  ref?: Ref<View>;
}

/** An input with its label above, and its error or hint below. */
export function Labelled({ label, hint, error, ref, children }: Props) {
  return (
    <Stack ref={ref} gap="xs">
      {label ? <Text variant="strong">{label}</Text> : null}
      <InvalidContext value={Boolean(error)}>{children}</InvalidContext>
      {error ? (
        <Inline role="alert" gap="xs">
          <CircleAlertIcon size={16} color={colors.danger} />
          <Stack fills>
            <Text variant="caption" color="danger">
              {error}
            </Text>
          </Stack>
        </Inline>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
      <CallOffice under={error || hint} />
    </Stack>
  );
}
