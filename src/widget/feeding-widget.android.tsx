import { Box, Column, Image, Row, Spacer, Text } from "@expo/ui/jetpack-compose";
import {
  background,
  cornerRadius,
  fillMaxSize,
  fillMaxWidth,
  height,
  openURL,
  padding,
  size,
  width,
} from "@expo/ui/jetpack-compose/modifiers";
import { createWidget, type WidgetEnvironment } from "expo-widgets";

import type { WidgetEntry, WidgetFeeding } from "@/services/widget-publisher";

import { STATIC_PROPS, WIDGET_NAME } from "./widget-config";

type LayoutProps = typeof STATIC_PROPS & { timeline: WidgetEntry[] };

/**
 * Serialized and run by the widget provider, where only its parameters and the exports of
 * `@expo/ui` exist. Syntax that compiles to a Babel helper, such as spread, fails there.
 * Android has no widget timeline, so each update selects the current entry.
 */
function renderLayout(props: LayoutProps, environment: WidgetEnvironment) {
  "widget";
  const HOUR_MS = 3_600_000;
  const { palette, texts, timeline } = props;
  const colors = environment.colorScheme === "dark" ? palette.dark : palette.light;
  const now = Date.now();
  // The first entry also applies after the clock was set back.
  const entry = timeline.filter((item, index) => index === 0 || item.startsAt <= now).pop();
  const next = entry?.feedings[0];
  const following = entry?.feedings[1];

  /** Coarse, because Android updates a widget every 30 minutes at most. */
  function describeCountdown(dueAt: number): string {
    const hourCount = (dueAt - now) / HOUR_MS;
    if (hourCount < 1) return texts.withinHour;
    if (hourCount < 48) return texts.inHours.replace("{{count}}", String(Math.round(hourCount)));
    return texts.inDays.replace("{{count}}", String(Math.round(hourCount / 24)));
  }

  function renderBoldText(text: string, fontSize: number, color: string, maxLines = 1) {
    return (
      <Text color={color} maxLines={maxLines} style={{ fontSize, fontWeight: "bold" }}>
        {text}
      </Text>
    );
  }

  function renderTile(imageName: string, tint: string, tileColor: string) {
    return (
      <Box
        contentAlignment="center"
        modifiers={[size(60, 60), background(tileColor), cornerRadius(14)]}
      >
        <Image source={{ uri: imageName }} tint={tint} modifiers={[size(44, 44)]} />
      </Box>
    );
  }

  function renderEmpty() {
    return (
      <Row verticalAlignment="center">
        {renderTile("widget_mark", colors.accent, colors["accent-tint"])}
        <Column modifiers={[padding(12, 0, 0, 0)]}>
          {renderBoldText(texts.heading, 11, colors.secondary)}
          {renderBoldText(texts.empty, 16, colors.primary, 2)}
        </Column>
      </Row>
    );
  }

  function renderNext({ artwork, dueAt, dueText, isOverdue, name }: WidgetFeeding) {
    return (
      <Row verticalAlignment="center">
        {renderTile(artwork.imageName, artwork.silhouette, artwork.from)}
        <Column modifiers={[padding(12, 0, 0, 0)]}>
          {renderBoldText(texts.heading, 11, colors.secondary)}
          {renderBoldText(name, 20, colors.primary)}
          {isOverdue
            ? renderBoldText(dueText, 14, colors.danger)
            : renderBoldText(`${dueText} · ${describeCountdown(dueAt)}`, 14, colors.accent)}
        </Column>
      </Row>
    );
  }

  // Widgets ignore `weight`, so a fixed width keeps a long name from displacing the time.
  function renderFollowing({ dueText, isOverdue, name, url }: WidgetFeeding) {
    return (
      <Column modifiers={[fillMaxWidth(), padding(0, 10, 0, 0), openURL(url)]}>
        <Spacer modifiers={[fillMaxWidth(), height(1), background(colors.border)]} />
        <Row modifiers={[fillMaxWidth(), padding(0, 8, 0, 0)]}>
          <Text
            color={colors.primary}
            maxLines={1}
            style={{ fontSize: 14 }}
            modifiers={[width(124)]}
          >
            {texts.followingPrefix + name}
          </Text>
          <Text
            color={isOverdue ? colors.danger : colors.primary}
            maxLines={1}
            style={{ fontSize: 14, fontWeight: "bold", textAlign: "end" }}
            modifiers={[fillMaxWidth()]}
          >
            {dueText}
          </Text>
        </Row>
      </Column>
    );
  }

  return (
    <Column
      verticalAlignment="center"
      modifiers={[
        fillMaxSize(),
        background(colors.panel),
        cornerRadius(22),
        padding(16, 4, 16, 4),
        openURL(next ? next.url : "tm://"),
      ]}
    >
      {next ? renderNext(next) : renderEmpty()}
      {following && renderFollowing(following)}
    </Column>
  );
}

function createProps(timeline: WidgetEntry[]): LayoutProps {
  return { ...STATIC_PROPS, timeline };
}

const widget = createWidget(WIDGET_NAME, renderLayout, createProps([]));

export function writeTimeline(timeline: WidgetEntry[]): void {
  widget.updateSnapshot(createProps(timeline));
}
