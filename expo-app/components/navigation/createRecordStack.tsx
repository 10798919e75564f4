import { Stack } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { ScreenStack } from './ScreenStack';

/**
 * Creates a layout with one screen for each competition or event. The router compares an id only where it
 * is a route's whole name, so without this layout a link to another record changes only the address.
 */
export function createRecordStack(routeName: '[competitionId]' | '[eventId]'): ComponentType {
  return function RecordStack(): ReactElement {
    return (
      <ScreenStack>
        {/* A screen that is not singular inherits the nested state of the previous record. */}
        <Stack.Screen name={routeName} dangerouslySingular />
      </ScreenStack>
    );
  };
}
