import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactNode } from 'react';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { radius, space, tones, useColors, type Tone } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
}

/** Something the user should know, with any buttons as its children. */
export function Notice({
  text,
  title,
  tone = 'neutral',
  icon,
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? text : undefined);
  return (
    <Row
      align="flex-start"
      gap="md"
      role={isAlert ? 'alert' : undefined}
      style={{ backgroundColor: colors[background], borderRadius: radius.md, padding: space.md }}
    >
      <Icon glyph={icon ?? (isAlert ? CircleAlert : Info)} color={foreground} />
      <Stack gap="xs" align="flex-start" grow>
        {title ? (
          <Text variant="label" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{text}</Text>
        {children ? (
          <Row wrap style={{ marginTop: space.xs }}>
            {children}
          </Row>
        ) : null}
      </Stack>
    </Row>
  );
}
