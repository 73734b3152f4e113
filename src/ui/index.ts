export { Figure, GreenDome, Kaaba, type FigureProps } from './art/landmarks';
export { starPath } from './art/star-path';
export { ArabicText } from './basics/arabic-text';
export { Column, Row } from './basics/flow';
export { useFrameDeferredValue, useIsFirstFrame } from './basics/frame-deferral';
export { Icon, IconWell, type IconName } from './basics/icon';
export { lazyComponent } from './basics/lazy-component';
export { Text } from './basics/text';
export { Touchable } from './basics/touchable';
export { Button, IconButton } from './controls/button';
export { Chip, ChipGroup } from './controls/chip';
export type { Option } from './controls/choice';
export { Segments } from './controls/segments';
export { Stepper } from './controls/stepper';
export { Avatar } from './display/avatar';
export { Badge } from './display/badge';
export { Fact } from './display/fact';
export { ProgressBar, Ring } from './display/progress';
export { StatusTimeline, type TimelineStep } from './display/status-timeline';
export type { DateRange } from './forms/date-dialogs';
export { DateField, DateRangeField, loadDateDialogs, TimeField } from './forms/date-fields';
export { Field } from './forms/field';
export { FieldError, FieldFrame } from './forms/field-frame';
export { FormField, useFieldMessage } from './forms/form-field';
export { PickerField } from './forms/picker-field';
export { SearchField } from './forms/search-field';
export { useLeaveGuard } from './forms/use-leave-guard';
export { goBack } from './frame/back-button';
export { lazyScreen } from './frame/lazy-screen';
export { Screen } from './frame/screen';
export { TabBar } from './frame/tab-bar';
export { confirm, confirmDiscard } from './overlays/dialog';
export { present } from './overlays/layers';
export { LayerHost } from './overlays/overlay';
export { copyText, shareFile, shareText } from './overlays/share';
export { ChoiceList, ChoiceSheet, Sheet } from './overlays/sheet';
export { dismissToast, toast } from './overlays/toast';
export { ActionButton, ActionNotice } from './states/action-button';
export { Banner, OfflineBanner } from './states/banner';
export { NotFound } from './states/not-found';
export { Skeleton } from './states/skeleton';
export { StateView } from './states/state-view';
export { Card, Divider } from './surfaces/card';
export { EmblemHero } from './surfaces/emblem-hero';
export { GroupedList, ListRow, SwitchRow } from './surfaces/grouped-list';
export { GradientPanel, Hero } from './surfaces/hero';
export { Section } from './surfaces/section';
export { Tile, TileGrid } from './surfaces/tile';
export { art, lightPalette, type Color, type GradientName, type Tone } from './theme/palettes';
export { makeStyles, useTheme } from './theme/theme';
export { ThemeProvider, type ThemeChoice } from './theme/theme-provider';
export {
  fonts,
  radius,
  READING_SIZES,
  readingScale,
  size,
  space,
  typeScale,
  type ReadingSize,
} from './theme/tokens';
export { loadArabicFont, useArabicFont } from './theme/arabic-font';
export { COMPACT_FONT_SCALE, useIsLargeText } from './theme/large-text';
export { useTextFonts } from './theme/use-fonts';
