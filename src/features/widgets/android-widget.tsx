import type { JSX } from 'react';
import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';
import { radius, space } from '@/ui';
import type { WidgetContent } from './types';
import { widgetTheme as theme } from './widget-theme';

const MIN_WIDTH_FOR_ROWS_DP = 290;

interface LabelProps extends TextWidgetStyle {
  text: string;
  maxLines?: number;
}

/** A widget cannot scroll or grow, so its text ignores the system's font scale. */
function Label({ text, maxLines = 1, ...style }: LabelProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ color: theme.textColor, fontWeight: '600', ...style }}
    />
  );
}

function Summary({ eyebrow, title, value, detail }: WidgetContent): JSX.Element {
  return (
    <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent', justifyContent: 'center' }}>
      <Label text={eyebrow} fontSize={theme.captionSize} color={theme.eyebrowColor} />
      <Label text={title} fontSize={theme.titleSize} maxLines={value ? 1 : 2} />
      {value !== '' && (
        <Label
          text={value}
          fontSize={theme.valueSize}
          width="match_parent"
          height={theme.valueSize + space.xs}
          adjustsFontSizeToFit
        />
      )}
      <Label text={detail} fontSize={theme.captionSize} color={theme.detailColor} maxLines={2} />
    </FlexWidget>
  );
}

function Rows({ rows }: Pick<WidgetContent, 'rows'>): JSX.Element {
  return (
    <FlexWidget style={{ flex: 1, width: 0, flexGap: space.sm }}>
      {rows.map(({ label, value }) => (
        <FlexWidget
          key={label}
          style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}
        >
          <Label text={label} fontSize={theme.rowSize} color={theme.detailColor} />
          <Label text={value} fontSize={theme.rowSize} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

interface AndroidWidgetProps {
  content: WidgetContent;
  /** In dp. */
  width: number;
}

/** The library calls these components as plain functions, so they cannot use hooks. */
export function AndroidWidget({ content, width }: AndroidWidgetProps): JSX.Element {
  const { eyebrow, title, value, detail, rows, url } = content;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={[eyebrow, title, value, detail].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: theme.spacing,
        paddingVertical: space.sm,
        borderRadius: radius.xl,
        backgroundGradient: {
          from: theme.gradientStart,
          to: theme.gradientEnd,
          orientation: 'TL_BR',
        },
      }}
    >
      <Summary {...content} />
      {width >= MIN_WIDTH_FOR_ROWS_DP && rows.length > 0 && <Rows rows={rows} />}
    </FlexWidget>
  );
}
