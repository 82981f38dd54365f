import { LONGEST_FOOD_QUERY } from '@stepwell/domain';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, startTransition, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Icon, TextField, Touchable } from '../../../components/index.ts';
import { space } from '../../../theme/index.ts';

interface FoodSearchFieldProps {
  /** Called in a transition, so that typing never waits for the results to render. */
  onSearch: (query: string) => void;
  hasPickedFood: boolean;
}

export function FoodSearchField({ onSearch, hasPickedFood }: FoodSearchFieldProps): ReactNode {
  const [text, setText] = useState('');
  const changeText = (typed: string): void => {
    setText(typed);
    startTransition(() => onSearch(typed.trim()));
  };

  const inputRef = useRef<TextInput>(null);
  const clearText = (): void => {
    changeText('');
    inputRef.current?.focus();
  };

  return (
    <TextField
      ref={inputRef}
      label="Search foods"
      placeholder="Search foods"
      hideLabel
      icon={Search}
      autoFocus
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={LONGEST_FOOD_QUERY}
      value={text}
      onChange={changeText}
      end={
        (!!text || hasPickedFood) && (
          <Touchable label="Clear search" onPress={clearText} style={styles.clear}>
            <Icon icon={CircleX} color="muted" />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: { alignItems: 'center', justifyContent: 'center', marginRight: -space.sm },
});
