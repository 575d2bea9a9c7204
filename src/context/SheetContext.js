import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { createContext, useCallback, useContext, useEffect, useRef, useState } from "react";
import { Keyboard, View } from "react-native";

import { layout } from "../theme";

const SheetContext = createContext(null);

/**
 * Returns `showSheet(Component, props)`. It resolves to the value that the component passes to its
 * `onClose` prop, or to undefined when the user dismisses the sheet.
 */
export const useSheet = () => useContext(SheetContext);

export const SheetProvider = ({ children }) => {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const sheetCount = useRef(0);

  const showSheet = useCallback(
    (Component, props) =>
      new Promise((resolve) => {
        const key = ++sheetCount.current;
        const onClose = (result) => {
          setSheet((current) => (current?.key === key ? null : current));
          resolve(result);
        };
        Keyboard.dismiss();
        setSheet({ key, Component, props, onClose, routeKey: navigation.getCurrentRoute()?.key });
      }),
    [navigation],
  );

  // A link or a notification can change the screen under an open sheet.
  useEffect(
    () =>
      navigation.addListener("state", () => {
        if (sheet && sheet.routeKey !== navigation.getCurrentRoute()?.key) sheet.onClose();
      }),
    [navigation, sheet],
  );

  return (
    <SheetContext value={showSheet}>
      <BottomSheetModalProvider>
        <View style={layout.fill} collapsable={false} aria-hidden={Boolean(sheet)}>
          {children}
        </View>
        {sheet && <sheet.Component key={sheet.key} {...sheet.props} onClose={sheet.onClose} />}
      </BottomSheetModalProvider>
    </SheetContext>
  );
};
