import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { layout, radii } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { useTextInputTheme } from './useTextInputTheme';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChangeText: (value: string) => void;
  /** Inside a bottom sheet, pass `SheetTextInput`. */
  Input?: ComponentType<TextInputProps>;
  style?: StyleProp<ViewStyle>;
}

const Container = styled(Row)`
  min-height: ${layout.minTargetSize}px;
  padding-left: 14px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.controlFill};
`;

export function SearchField({
  Input = TextInput,
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const themeProps = useTextInputTheme();
  return (
    <Container $gap={8} style={style}>
      <Icon name="search-outline" size={18} color="textSubtle" />
      <Input
        {...themeProps}
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          label={t('common.clearText')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Container>
  );
}
