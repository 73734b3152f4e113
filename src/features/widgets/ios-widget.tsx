import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { WidgetContent } from './types';
import type { widgetTheme } from './widget-theme';

/** Both are undefined while WidgetKit renders its placeholder. */
interface IosWidgetProps {
  content?: WidgetContent;
  theme?: typeof widgetTheme;
}

/**
 * The `widget` directive compiles this function to a string that the widget extension evaluates.
 * It can reference only its props and `@expo/ui`, not any other module-level name.
 */
export function IosWidget(
  { content, theme }: IosWidgetProps,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  if (!content || !theme) {
    return (
      <VStack modifiers={[containerBackground('clear', 'widget')]}>
        <Text>Marhala</Text>
      </VStack>
    );
  }

  const renderText = (text: string, size: number, color: string, maxLines: number): JSX.Element => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold', design: 'rounded' }),
        foregroundStyle(color),
        lineLimit(maxLines),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );
  const background = containerBackground(
    {
      type: 'linearGradient',
      colors: [theme.gradientStart, theme.gradientEnd],
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 1, y: 1 },
    },
    'widget',
  );
  const showsRows = environment.widgetFamily === 'systemMedium' && content.rows.length > 0;

  return (
    <HStack spacing={theme.spacing} modifiers={[background, widgetURL(content.url)]}>
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
      >
        {renderText(content.eyebrow, theme.captionSize, theme.eyebrowColor, 1)}
        <Spacer minLength={0} />
        {renderText(content.title, theme.titleSize, theme.textColor, content.value ? 1 : 2)}
        {content.value !== '' && renderText(content.value, theme.valueSize, theme.textColor, 1)}
        {renderText(content.detail, theme.captionSize, theme.detailColor, 2)}
      </VStack>
      {showsRows && (
        <VStack spacing={theme.spacing / 2}>
          {content.rows.map(({ label, value }) => (
            <HStack key={label}>
              {renderText(label, theme.rowSize, theme.detailColor, 1)}
              <Spacer />
              {renderText(value, theme.rowSize, theme.textColor, 1)}
            </HStack>
          ))}
        </VStack>
      )}
    </HStack>
  );
}
