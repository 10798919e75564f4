import type { Role, ViewProps } from 'react-native';

/** Makes a view one element with `label` for the screen reader. Without a label, returns `unlabelledProps`. */
export function getAccessibilityProps(
  role: Role,
  label: string | undefined,
  unlabelledProps: ViewProps = {},
): ViewProps {
  return label ? { accessible: true, role, 'aria-label': label } : unlabelledProps;
}
