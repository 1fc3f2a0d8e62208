@tailwind base;
@tailwind components;
@tailwind utilities;

/* A text field's frame draws its focus state. */
input:focus,
textarea:focus {
  outline: none;
}

/* Tailwind's base styles would override placeholderTextColor with a low-contrast gray. */
input::placeholder,
textarea::placeholder {
  color: var(--textMuted);
}
