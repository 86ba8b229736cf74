import { InventoryScreen } from '@app/features/inventory/screens/InventoryScreen';
import { ItemDetailScreen } from '@app/features/inventory/screens/ItemDetailScreen';
import { ItemFormScreen } from '@app/features/inventory/screens/ItemFormScreen';
import { PhotoViewerScreen } from '@app/features/inventory/screens/PhotoViewerScreen';
import { RepairFormScreen } from '@app/features/inventory/screens/RepairFormScreen';
import { SyncStatusScreen } from '@app/features/inventory/screens/SyncStatusScreen';
import { WarrantyFormScreen } from '@app/features/inventory/screens/WarrantyFormScreen';

import { Stack } from '../Stack';

export const inventoryScreens = (
  <>
    <Stack.Screen name="Inventory" component={InventoryScreen} />
    <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
  </>
);

export const inventoryModals = (
  <>
    <Stack.Screen name="ItemForm" component={ItemFormScreen} />
    <Stack.Screen name="WarrantyForm" component={WarrantyFormScreen} />
    <Stack.Screen name="RepairForm" component={RepairFormScreen} />
    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{
        presentation: 'fullScreenModal',
        animation: 'fade',
        animationDuration: 200,
        headerShown: false,
      }}
    />
  </>
);
