import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { radii } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Fill } from './layout';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: {
    fillColor: 'controlFill',
    iconColor: 'textSupporting',
    icon: 'information-circle-outline',
  },
  warning: { fillColor: 'warningFill', iconColor: 'warning', icon: 'alert-circle-outline' },
  error: { fillColor: 'errorFill', iconColor: 'error', icon: 'alert-circle-outline' },
} as const;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

const Container = styled.View<{ $fillColor: ColorName }>`
  flex-direction: row;
  flex-wrap: wrap;
  align-content: center;
  align-items: center;
  justify-content: flex-end;
  row-gap: 8px;
  column-gap: 12px;
  min-height: 52px;
  padding: 10px 14px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme, $fillColor }) => theme.colors[$fillColor]};
`;

/** The minimum width moves a long action to its own line instead of squeezing the text. */
const TextColumn = styled(Fill)`
  min-width: 150px;
`;

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
  style,
}: BannerProps): ReactElement {
  const { fillColor, iconColor, icon: defaultIcon } = TONES[tone];
  useAnnouncement(title);
  return (
    <Container $fillColor={fillColor} style={style}>
      <Icon name={icon ?? defaultIcon} size={22} color={iconColor} />
      <TextColumn>
        <AppText variant="label">{title}</AppText>
        {message !== undefined && (
          <AppText variant="footnote" color="textSupporting">
            {message}
          </AppText>
        )}
      </TextColumn>
      {action && <Button {...action} variant="outlined" size="small" />}
    </Container>
  );
}
