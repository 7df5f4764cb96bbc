import { View, type ViewProps } from 'react-native';

/** The page's gutters, and the capped width that a tablet centres. */
export function Column({ className = '', ...props }: ViewProps) {
  return <View {...props} className={`w-full max-w-column self-center px-4 roomy:px-6 ${className}`} />;
}
