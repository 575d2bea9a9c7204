import { useQueryClient } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { Component } from "react";

import EmptyState from "../components/EmptyState";
import Screen from "../components/Screen";
import { useTranslate } from "../i18n";
import { colors } from "../theme";

const CrashScreen = ({ onRestart }) => {
  const t = useTranslate();
  const queryClient = useQueryClient();

  // The cached data may be what failed to render.
  const restartApp = () => {
    queryClient.clear();
    onRestart();
  };

  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        color={colors.danger}
        title={t("common.crash.title")}
        body={t("common.crash.body")}
        action={{ label: t("common.crash.restart"), onPress: restartApp }}
      />
    </Screen>
  );
};

/** Without this, a render error closes a release build. Restarting keeps the account and its drafts. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

export default ErrorBoundary;
