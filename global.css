@tailwind base;
@tailwind components;
@tailwind utilities;

/* A text field's frame draws its focus state. */
input:focus,
textarea:focus {
  outline: none;
}
