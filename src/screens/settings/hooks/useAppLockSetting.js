import { useAppLock } from "../../../context/AppLockContext";
import { useServices } from "../../../context/ServicesContext";
import { useToast } from "../../../context/ToastContext";
import { useTranslate } from "../../../i18n";

export const useAppLockSetting = () => {
  const t = useTranslate();
  const { deviceLock } = useServices();
  const showToast = useToast();
  const { isEnabled, changeEnabled } = useAppLock();

  const onChange = async (isOn) => {
    if (isOn && !(await deviceLock.isAvailable()))
      showToast(t("appLock.unavailable"), { isError: true });
    else await changeEnabled(isOn);
  };

  return { isOn: isEnabled, onChange };
};
