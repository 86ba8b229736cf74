import {
  type ComponentRef,
  createContext,
  type RefObject,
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

export function useErrorScrolling(): ErrorScrolling {
  const [cardRegistry] = useState<CardRegistry>(() => new Map());
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewRef>(null);
  const isMotionReduced = useReducedMotion();

  const scrollToOffset = (y: number) =>
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });

  const scrollToFirstError = (errors: FieldErrors) => {
    const [, cardRef] =
      [...cardRegistry].find(([fieldName]) => get(errors, fieldName)) ?? [];
    if (cardRef?.current && contentRef.current) {
      cardRef.current.measureLayout(contentRef.current, (_x, y) =>
        scrollToOffset(y),
      );
    } else {
      // An error that belongs to no field is shown above the first card.
      scrollToOffset(0);
    }
  };

  return { cardRegistry, scrollViewRef, contentRef, scrollToFirstError };
}
