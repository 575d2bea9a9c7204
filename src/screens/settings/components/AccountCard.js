import { useNavigation } from "@react-navigation/native";
import Crown from "lucide-react-native/icons/crown";
import UserRound from "lucide-react-native/icons/user-round";
import { View } from "react-native";

import { useQuotaQuery } from "../../../api/quota";
import { useUser } from "../../../api/user";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import IconBadge from "../../../components/IconBadge";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";
import { formatDate } from "../../../utils/dates";
import { isolateText } from "../../../utils/text";

const AccountCard = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const { email } = useUser();
  const quota = useQuotaQuery().data;

  return (
    <Card variant="hero" style={layout.row}>
      {quota?.isPlus ? (
        <IconBadge icon={Crown} color={colors.warning} size={44} />
      ) : (
        <IconBadge icon={UserRound} size={44} />
      )}
      <View style={layout.fill}>
        <AppText variant="label" numberOfLines={1}>
          {isolateText(email)}
        </AppText>
        {quota && (
          <AppText variant="caption" color={colors.textSecondary}>
            {quota.isPlus
              ? t("settings.plusPlan", { date: formatDate(quota.plusExpiresAt) })
              : t("settings.freePlan")}
          </AppText>
        )}
      </View>
      {quota && (
        <Button
          isCompact
          variant={quota.isPlus ? "secondary" : "primary"}
          label={t(quota.isPlus ? "settings.subscription" : "settings.upgrade")}
          onPress={() => navigation.navigate("Paywall", { reason: "upgrade" })}
        />
      )}
    </Card>
  );
};

export default AccountCard;
