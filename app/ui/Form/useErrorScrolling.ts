import {
  type ComponentRef,
  createContext,
  type RefObject,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type FieldErrors, get } from 'react-hook-form';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

export type ViewRef = ComponentRef<typeof View>;

/** The card that shows each field's error, by field name, in mount order. */
type CardRegistry = Map<string, RefObject<ViewRef | null>>;

export const CardRegistryContext = createContext<CardRegistry | null>(null);

interface ErrorScrolling {
  cardRegistry: CardRegistry;
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<ViewRef | null>;
  scrollToFirstError: (errors: FieldErrors) => void;
}

/** Also scrolls to the top of the form whenever `bannerMessage` appears there. */
export function useErrorScrolling(
  bannerMessage: string | undefined,
): ErrorScrolling {
  const [cardRegistry] = useState<CardRegistry>(() => new Map());
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewRef>(null);
  const isMotionReduced = useReducedMotion();

  const scrollToOffset = useCallback(
    (y: number) =>
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }),
    [isMotionReduced],
  );

  useEffect(() => {
    if (bannerMessage !== undefined) {
      scrollToOffset(0);
    }
  }, [bannerMessage, scrollToOffset]);

  const scrollToFirstError = (errors: FieldErrors) => {
    const fieldName = [...cardRegistry.keys()].find(name => get(errors, name));
    const card = fieldName && cardRegistry.get(fieldName)?.current;
    if (card && contentRef.current) {
      card.measureLayout(contentRef.current, (_x, y) => scrollToOffset(y));
    } else {
      scrollToOffset(0);
    }
  };

  return { cardRegistry, scrollViewRef, contentRef, scrollToFirstError };
}
