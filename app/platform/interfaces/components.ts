import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './location';

export interface DateControlProps {
  /** The accessible name. */
  label: string;
  /** A `YYYY-MM-DD` string. */
  value: string;
  onChange: (value: string) => void;
  isInvalid?: boolean;
}

export interface MapPin {
  id: string;
  coordinates: Coordinates;
  /** The accessible name. */
  label: string;
  icon: MaterialDesignIconsIconName;
  color: string;
}

/** The camera fits origin and the first pins, so pass the nearest first. */
export interface MapViewProps {
  origin?: Coordinates;
  pins: MapPin[];
  selectedPinId?: string | null;
  onPinPress?: (pinId: string) => void;
  style?: StyleProp<ViewStyle>;
}
