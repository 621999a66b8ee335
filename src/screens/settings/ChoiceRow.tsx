import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { CheckCircle } from '../../components/CheckCircle';
import type { IconName } from '../../components/Icon';
import { Fill } from '../../components/layout';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { SheetPage } from '../../components/overlay/SheetPage';
import { SettingsRow } from '../../components/SettingsCard';
import { Touchable } from '../../components/Touchable';
import { layout, radii } from '../../theme/tokens';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  choices: Array<{ value: Value; label: string }>;
  value: Value;
  onChange: (value: Value) => void;
}

const Choice = styled(Touchable)<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  margin: 0px 8px;
  padding: 6px ${layout.screenMargin - 8}px;
  border-radius: ${radii.selection}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.accentFill : 'transparent'};
`;

/** A setting row that opens a sheet of choices. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        label={title}
        value={choices.find(choice => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetPage title={title}>
          <View role="radiogroup" aria-label={title}>
            {choices.map(choice => (
              <Choice
                key={choice.value}
                role="radio"
                aria-checked={choice.value === value}
                feedback="fill"
                $isSelected={choice.value === value}
                onPress={() => {
                  onChange(choice.value);
                  setIsOpen(false);
                }}
              >
                <Fill>
                  <AppText>{choice.label}</AppText>
                </Fill>
                <CheckCircle isChecked={choice.value === value} />
              </Choice>
            ))}
          </View>
        </SheetPage>
      </BottomSheet>
    </>
  );
}
