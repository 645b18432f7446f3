import TextField from './TextField';

export default function EmailField(textFieldProps) {
  return (
    <TextField
      label="Email address"
      placeholder="name@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
