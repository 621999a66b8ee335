import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { layout, radii } from '../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './layout';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChangeText: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

const Container = styled(Row)`
  min-height: ${layout.minTargetSize}px;
  padding-left: 14px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.controlFill};
`;

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Container $gap={8} style={style}>
      <Icon name="search-outline" size={18} color="textSubtle" />
      <AppTextInput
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
