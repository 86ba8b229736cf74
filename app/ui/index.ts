export { AppLogo } from './AppLogo/AppLogo';
export { Avatar } from './Avatar/Avatar';
export { Badge, type StatusColor } from './Badge/Badge';
export { CountBadge } from './Badge/CountBadge';
export { Banner } from './Banner/Banner';
export { ErrorBanner } from './Banner/ErrorBanner';
export { type Action, Button } from './Button/Button';
export { Card, type CardProps } from './Card/Card';
export { CardCell } from './Card/CardCell';
export { Chip } from './Chip/Chip';
export { ChipRow } from './Chip/ChipRow';
export { EmptyState } from './EmptyState/EmptyState';
export { ErrorBoundary } from './ErrorBoundary/ErrorBoundary';
export { ErrorState } from './ErrorState/ErrorState';
export { ErrorText } from './ErrorText/ErrorText';
export {
  DateField,
  SegmentedField,
  SwitchField,
  TextField,
} from './Form/fields';
export { FormCard } from './Form/FormCard';
export { FormScreen, type FormScreenProps } from './Form/FormScreen';
export { SubmitContext } from './Form/SubmitContext';
export { createTextSchema } from './Form/textSchema';
export { useDiscardConfirmation } from './Form/useDiscardConfirmation';
export { useSubmitLock } from './Form/useSubmitLock';
export { CancelButton } from './HeaderButton/CancelButton';
export { HeaderButton } from './HeaderButton/HeaderButton';
export { type SheetAction, useActionSheet } from './hooks/useActionSheet';
export { useAnnouncement } from './hooks/useAnnouncement';
export { useConfirmation } from './hooks/useConfirmation';
export { useOpenSettingsAction } from './hooks/useOpenSettingsAction';
export {
  HorizontalScrollView,
  type ScrollViewRef,
} from './HorizontalScrollView/HorizontalScrollView';
export { Icon, type IconName } from './Icon/Icon';
export { IconButton } from './IconButton/IconButton';
export { type ColoredIcon, IconTile } from './IconTile/IconTile';
export { Introduction } from './Introduction/Introduction';
export { PlaceholderRows } from './PlaceholderRows/PlaceholderRows';
export { ProgressBar } from './ProgressBar/ProgressBar';
export { ButtonRow } from './Row/ButtonRow';
export { ChoiceRow } from './Row/ChoiceRow';
export { Row } from './Row/Row';
export { RowContainer } from './Row/RowContainer';
export { SegmentedRow } from './Row/SegmentedRow';
export { SwitchRow } from './Row/SwitchRow';
export { TextFieldRow } from './Row/TextFieldRow';
export { TextRow } from './Row/TextRow';
export { ValueRow } from './Row/ValueRow';
export { ListScreen } from './Screen/ListScreen';
export { ScrollScreen } from './Screen/ScrollScreen';
export { useScreenHeader } from './Screen/useScreenHeader';
export { SearchField } from './SearchField/SearchField';
export { Section } from './Section/Section';
export { SectionHeader } from './SectionHeader/SectionHeader';
export { useSnackbar } from './Snackbar/SnackbarProvider';
export { Spinner } from './Spinner/Spinner';
export { StatusText } from './StatusText/StatusText';
export { Text } from './Text/Text';
export { TextInput } from './TextInput/TextInput';
export { Touchable } from './Touchable/Touchable';
export { UiProvider } from './UiProvider/UiProvider';
