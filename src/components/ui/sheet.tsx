import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { SlideInDown } from "react-native-reanimated";
import { SafeAreaProvider, useSafeAreaInsets } from "react-native-safe-area-context";

import { SCRIM_COLOR } from "@/constants/theme";
import type { SheetController } from "@/hooks/use-sheet";

import { SheetHeader, type SheetHeaderProps } from "./sheet-header";

type SheetProps = SheetHeaderProps & {
  controller: SheetController;
  /** Gives the sheet its full height and leaves scrolling to a list in `children`. */
  hasList?: boolean;
  children: ReactNode;
};

function SheetContent({ controller, hasList, children, ...headerProps }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{
        flex: 1,
        justifyContent: "flex-end",
        paddingTop: insets.top + 48,
        backgroundColor: SCRIM_COLOR,
      }}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={controller.close}
        className="absolute inset-0"
      />
      <Animated.View
        entering={SlideInDown.duration(220)}
        style={{ flexShrink: 1, flexGrow: hasList ? 1 : 0 }}
      >
        <View
          onAccessibilityEscape={controller.close}
          className="shrink grow rounded-t-sheet border-x border-t border-border bg-background"
          style={{ paddingBottom: insets.bottom }}
        >
          <SheetHeader {...headerProps} onClose={controller.close} />
          {hasList ? (
            <View className="flex-1 gap-3 px-4">{children}</View>
          ) : (
            <ScrollView
              contentContainerClassName="gap-3 px-4 pb-4"
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          )}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet that sizes to its content. Reanimated skips the slide under reduced motion. */
export function Sheet(props: SheetProps) {
  const { controller, title } = props;
  return (
    <Modal
      aria-label={title}
      visible={controller.isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={controller.close}
      onDismiss={controller.handleDismiss}
    >
      {/* The insets of a tab screen include the tab bar, which the modal covers. */}
      <SafeAreaProvider>
        <SheetContent {...props} />
      </SafeAreaProvider>
    </Modal>
  );
}
