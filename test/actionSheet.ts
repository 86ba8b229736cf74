import { ActionSheetIOS } from 'react-native';

/** Makes the next action sheet choose the option named `label`. */
export function queueActionSheetChoice(label: string): void {
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementationOnce(({ options }, onSelect) => {
      if (!options.includes(label)) {
        throw new Error(
          `label must be one of ${options.join(', ')}, got ${label}`,
        );
      }
      onSelect(options.indexOf(label));
    });
}
