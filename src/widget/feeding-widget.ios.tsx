import { Divider, HStack, Image, Link, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityHidden,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import { createWidget, type WidgetEnvironment } from "expo-widgets";
import type { ReactNode } from "react";

import type { WidgetEntry, WidgetFeeding } from "@/services/widget-publisher";

import { STATIC_PROPS, WIDGET_NAME } from "./widget-config";

type LayoutProps = typeof STATIC_PROPS & { feedings: WidgetFeeding[] };

/**
 * Serialized and run by the widget extension, where only its parameters and the exports of
 * `@expo/ui` exist. Syntax that compiles to a Babel helper, such as spread, fails there.
 */
function renderLayout(props: LayoutProps, environment: WidgetEnvironment) {
  "widget";
  const { feedings, fonts, palette, texts } = props;
  const isLockScreen = environment.widgetFamily === "accessoryRectangular";
  // The lock screen maps brightness to opacity, so it needs the light text of the dark palette.
  const colors = isLockScreen || environment.colorScheme === "dark" ? palette.dark : palette.light;
  const next = feedings[0];
  const following = feedings[1];

  function createTextModifiers(fontOptions: Parameters<typeof font>[0], color: string, lines = 1) {
    return [font(fontOptions), foregroundStyle(color), lineLimit(lines), minimumScaleFactor(0.7)];
  }

  function renderCaption(content: ReactNode, color = colors.secondary) {
    return <Text modifiers={createTextModifiers({ size: 13 }, color)}>{content}</Text>;
  }

  function renderHeading() {
    const modifiers = createTextModifiers({ size: 12, weight: "semibold" }, colors.secondary);
    return <Text modifiers={modifiers.concat(kerning(1.2))}>{texts.heading}</Text>;
  }

  function renderName(feeding: WidgetFeeding, size: number) {
    const modifiers = createTextModifiers({ family: fonts.title, size }, colors.primary);
    return <Text modifiers={modifiers}>{feeding.name}</Text>;
  }

  function renderCountdown(feeding: WidgetFeeding, size: number, lines = 1) {
    const color = feeding.isOverdue ? colors.danger : colors.accent;
    const modifiers = createTextModifiers({ family: fonts.mono, size }, color, lines);
    if (feeding.isOverdue) return <Text modifiers={modifiers}>{feeding.dueText}</Text>;
    return (
      <Text modifiers={modifiers}>
        {texts.countdownPrefix}
        <Text date={new Date(feeding.dueAt)} dateStyle="relative" />
      </Text>
    );
  }

  function renderArtwork({ artwork }: WidgetFeeding) {
    const modifiers = [
      resizable(),
      foregroundStyle(artwork.silhouette),
      frame({ width: 48, height: 48 }),
      padding({ all: 10 }),
      background({
        type: "linearGradient",
        // A tinted home screen draws every opaque pixel in one color.
        colors:
          environment.widgetRenderingMode === "fullColor"
            ? [artwork.from, artwork.to]
            : ["#FFFFFF33", "#FFFFFF1A"],
        startPoint: { x: 0.2, y: 0 },
        endPoint: { x: 0.8, y: 1 },
      }),
      clipShape("roundedRectangle", 14),
      accessibilityHidden(),
    ];
    return <Image assetName={artwork.imageName} modifiers={modifiers} />;
  }

  function renderFollowingRow(feeding: WidgetFeeding) {
    const dueColor = feeding.isOverdue ? colors.danger : colors.primary;
    const dueModifiers = createTextModifiers({ family: fonts.mono, size: 14 }, dueColor);
    return (
      <Link destination={feeding.url}>
        <HStack modifiers={[padding({ top: 10 })]}>
          <Text modifiers={createTextModifiers({ size: 15 }, colors.primary)}>
            {texts.followingPrefix}
            <Text modifiers={[font({ size: 15, weight: "semibold" })]}>{feeding.name}</Text>
          </Text>
          <Spacer />
          <Text modifiers={dueModifiers.concat(layoutPriority(1))}>{feeding.dueText}</Text>
        </HStack>
      </Link>
    );
  }

  function renderEmpty() {
    const modifiers = createTextModifiers({ size: 15, weight: "semibold" }, colors.primary, 2);
    return (
      <VStack alignment="leading" spacing={4}>
        {renderHeading()}
        {!isLockScreen && <Spacer />}
        {!isLockScreen && <Image systemName="fork.knife" size={22} color={colors.accent} />}
        <Text modifiers={modifiers}>{texts.empty}</Text>
      </VStack>
    );
  }

  function renderLockScreen(feeding: WidgetFeeding) {
    return (
      <VStack alignment="leading" spacing={0}>
        {renderName(feeding, 17)}
        {renderCountdown(feeding, 13)}
        {following && renderCaption(texts.followingPrefix + following.name)}
      </VStack>
    );
  }

  function renderSmall(feeding: WidgetFeeding) {
    return (
      <VStack alignment="leading" spacing={1}>
        {renderHeading()}
        {renderName(feeding, 22)}
        {renderCountdown(feeding, 15, feeding.isOverdue ? 2 : 1)}
        <Spacer minLength={0} />
        {following && renderCaption(texts.followingPrefix + following.name)}
        {following &&
          renderCaption(following.dueText, following.isOverdue ? colors.danger : colors.secondary)}
        {!following && !feeding.isOverdue && renderCaption(feeding.dueText)}
      </VStack>
    );
  }

  function renderMedium(feeding: WidgetFeeding) {
    return (
      <VStack alignment="leading" spacing={0}>
        <HStack spacing={12}>
          {renderArtwork(feeding)}
          <VStack alignment="leading" spacing={2}>
            <HStack>
              {renderHeading()}
              <Spacer minLength={0} />
              {!feeding.isOverdue && renderCaption(feeding.dueText)}
            </HStack>
            {renderName(feeding, 22)}
            {renderCountdown(feeding, 15)}
          </VStack>
        </HStack>
        {following && <Spacer minLength={4} />}
        {following && <Divider />}
        {following && renderFollowingRow(following)}
      </VStack>
    );
  }

  function renderContent() {
    if (!next) return renderEmpty();
    if (isLockScreen) return renderLockScreen(next);
    return environment.widgetFamily === "systemMedium" ? renderMedium(next) : renderSmall(next);
  }

  const rootModifiers = [
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" }),
    padding({ all: isLockScreen ? 0 : 16 }),
    containerBackground(colors.panel, "widget"),
  ];
  return (
    <VStack modifiers={next ? rootModifiers.concat(widgetURL(next.url)) : rootModifiers}>
      {renderContent()}
    </VStack>
  );
}

function createProps(feedings: WidgetFeeding[]): LayoutProps {
  return { ...STATIC_PROPS, feedings };
}

const widget = createWidget(WIDGET_NAME, renderLayout, createProps([]));

export function writeTimeline(timeline: WidgetEntry[]): void {
  widget.updateTimeline(
    timeline.map(({ startsAt, feedings }) => ({
      date: new Date(startsAt),
      props: createProps(feedings),
    })),
  );
}
