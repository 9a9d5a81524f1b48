import { useRef, useState } from 'react';
import { IconButton } from '../../components/Button.js';
import { TextField } from '../../components/fields/TextField.js';
import { MIN_PASSWORD_LENGTH } from '../../herd/accounts.js';

/** Returns a ref for one input, and props that make another input's return key focus it. */
export function useNextInput() {
  const nextInputRef = useRef(null);
  const returnKeyProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextInputRef.current.focus(),
  };
  return [nextInputRef, returnKeyProps];
}

export function EmailField(props) {
  return (
    <TextField
      name="email"
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    />
  );
}

/** `isNew` marks a password that the user is choosing, so that a password manager offers one. */
export function PasswordField({ isNew, name = 'password', label = 'Password', ...props }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      name={name}
      label={label}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          label={`${isVisible ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
