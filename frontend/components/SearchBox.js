import { IconButton } from './Button';
import { InputBox } from './form/InputBox';

export function SearchBox({ label, value, onChange, ...input }) {
  return (
    <InputBox
      icon="search"
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      value={value}
      onChangeText={onChange}
      trailing={
        Boolean(value) && (
          <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
        )
      }
      {...input}
    />
  );
}
