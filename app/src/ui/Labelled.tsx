import type { PropsWithChildren, ReactNode } from 'react';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { t } from './words';

export interface LabelledProps {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** At the end of the label's line. */
  aside?: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function Labelled({
  label,
  optional,
  hint,
  error,
  aside,
  children,
}: PropsWithChildren<LabelledProps>): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap="xs">
      <Row>
        <Text variant="label" grow>
          {optional ? t('optional', { label }) : label}
        </Text>
        {aside}
      </Row>
      {children}
      {error ? (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
