import { Children, type ReactElement } from 'react';
import { View } from 'react-native';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useLayout } from '@/hooks/ui/useLayout';

/** Labelled cards, in two columns where there is room. Renders nothing without cards. */
export function CardSection({
  label,
  children,
}: {
  label: string;
  children: ReactElement[];
}): ReactElement | null {
  const hasTwoColumns = useLayout().hasSidePanel && children.length > 1;
  if (children.length === 0) return null;
  return (
    <View className="gap-3 pt-1">
      <SectionLabel label={label} />
      <View className="-m-1.5 flex-row flex-wrap">
        {Children.map(children, (card) => (
          <View className={`p-1.5 ${hasTwoColumns ? 'w-1/2' : 'w-full'}`}>{card}</View>
        ))}
      </View>
    </View>
  );
}
