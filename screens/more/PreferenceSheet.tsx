import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';

interface PreferenceSheetProps<Value> {
  title: string;
  hint: string;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A list of choices, each of which applies as soon as it is tapped. */
export function PreferenceSheet<Value extends string>({
  title,
  hint,
  choices,
  value,
  onChange,
}: PreferenceSheetProps<Value>) {
  const navigation = useNavigation();
  return (
    <Sheet title={title} onClose={navigation.goBack}>
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {choices.map((choice) => {
            const isSelected = choice.value === value;
            return (
              <Touchable
                key={choice.value}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(choice.value)}
              >
                <ListRow
                  title={choice.label}
                  trailing={
                    <Icon
                      name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                      color={isSelected ? 'accent' : 'secondaryText'}
                    />
                  }
                />
              </Touchable>
            );
          })}
        </ListGroup>
      </View>
      <AppText variant="caption" color="secondaryText">
        {hint}
      </AppText>
    </Sheet>
  );
}
