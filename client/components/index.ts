export { ActionButton } from './action-button';
export { AddRow } from './add-row';
export { Avatar } from './avatar';
export { Badge } from './badge';
export { Banner } from './banner';
export { BrandMark } from './brand-mark';
export { Button } from './button';
export { Card, Divider, ListCard, RowList } from './card';
export { CardListItem } from './card-list-item';
export { Checkbox } from './checkbox';
export { Chip, ChipGrid } from './chip';
export { DateField, TimeField } from './form/date-time-fields';
export { DurationField } from './form/duration-field';
export { FieldError } from './form/field-frame';
export {
  FormDateField,
  FormDurationField,
  FormMoneyField,
  FormPasswordField,
  FormPhoneField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  FormTimeField,
} from './form/form-fields';
export { MoneyField } from './form/money-field';
export { PickerField } from './form/picker-field';
export { SearchField } from './form/search-field';
export { SelectField } from './form/select-field';
export { TextField } from './form/text-field';
export { Icon, IconCircle, type IconName } from './icon';
export { IconButton } from './icon-button';
export { Column, Row } from './layout';
export { ListRow } from './list-row';
export { MonthPicker } from './month-picker';
export { ProgressBar } from './progress-bar';
export { EditorPane, type EditorPaneProps } from './screen/editor-pane';
export { Screen } from './screen/screen';
export { ScreenIntro } from './screen/screen-intro';
export { SplitView } from './screen/split-view';
export { SectionHeader } from './section-header';
export { SegmentedControl } from './segmented-control';
export { ActionSheet, type SheetAction } from './sheet/action-sheet';
export { OptionSheet, type Option } from './sheet/option-sheet';
export { Sheet, SheetScreen } from './sheet/sheet';
export { StatCard } from './stat-card';
export { EmptyState } from './state/empty-state';
export { ErrorState } from './state/error-state';
export { OfflineBanner } from './state/offline-banner';
export { PermissionDenied } from './state/permission-denied';
export { QueryView, type QueryState } from './state/query-view';
export { ListSkeleton, Skeleton } from './state/skeleton';
export { Spinner } from './state/spinner';
export { Stepper } from './stepper';
export { SwitchRow } from './switch-row';
export { Text } from './text';
export { Touchable } from './touchable';
