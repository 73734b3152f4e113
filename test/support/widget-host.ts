// Fakes the native modules behind both widget libraries. Import it before any app code.
import * as swiftUi from '@expo/ui/swift-ui';
import * as swiftUiModifiers from '@expo/ui/swift-ui/modifiers';
import { act } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { jsx, jsxs } from 'react/jsx-runtime';
import { NativeModules, Platform } from 'react-native';
import { create } from 'react-test-renderer';

export const MEDIUM_WIDGET_WIDTH_DP = 340;

/** What iOS keeps in the app group, by widget name: `{ layout, entries }`. */
export const iosWidgets = new Map();
/** The tree that Android last drew, by widget name. */
const androidWidgets = new Map();

export const mockNativeModules = {
  WidgetAlarm: { scheduleUpdate: jest.fn() },
  ExpoWidgets: {
    Widget: function Widget(name, layout) {
      this.updateTimeline = (entries) => iosWidgets.set(name, { layout, entries });
    },
  },
};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const withFakes = (requireModule) => (name) =>
    /Widget/.test(name) ? mockNativeModules[name] : requireModule(name);
  return {
    ...expo,
    requireNativeModule: withFakes(expo.requireNativeModule),
    requireOptionalNativeModule: withFakes(expo.requireOptionalNativeModule),
  };
});

NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: MEDIUM_WIDGET_WIDTH_DP }],
  drawWidgetById: ({ light }, widgetName) => androidWidgets.set(widgetName, light),
};

function flattenTree(node) {
  return [node, ...(node.children ?? []).flatMap(flattenTree)];
}

const listTexts = (tree) => flattenTree(tree).flatMap(({ props }) => props.text ?? []);

/** Evaluates a stored `layout` as the widget extension does, with only `@expo/ui` in scope. */
export function renderIosLayout(layout, props, widgetFamily = 'systemMedium') {
  const scope = { ...swiftUi, ...swiftUiModifiers, _jsx: jsx, _jsxs: jsxs };
  let renderer;
  act(() => {
    renderer = create(runInNewContext(`(${layout})`, scope)(props, { widgetFamily }));
  });
  const tree = renderer.toJSON();
  const link = tree.props.modifiers.find(({ $type }) => $type === 'widgetURL');
  return { texts: listTexts(tree), url: link?.url };
}

/** Returns the texts and the link that `widgetName` shows now, on the platform under test. */
export function readWidget(widgetName) {
  if (Platform.OS === 'android') {
    const tree = androidWidgets.get(widgetName);
    return { texts: listTexts(tree), url: tree.props.clickActionData.uri };
  }
  const { layout, entries } = iosWidgets.get(widgetName);
  return renderIosLayout(
    layout,
    entries.findLast(({ timestamp }) => timestamp <= Date.now()).props,
  );
}
