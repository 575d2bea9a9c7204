import Download from "lucide-react-native/icons/download";

import { useQuotaQuery } from "../../../api/quota";
import Button from "../../../components/Button";
import PlusPill from "../../../components/PlusPill";
import { useExportControl } from "../hooks/useExportControl";

/** Takes the options of useExportControl. A free user sees that export needs Plus. */
const ExportButton = ({ kind, resourceId, relationship, ...buttonProps }) => {
  const isPlus = useQuotaQuery().data?.isPlus;
  const exportControl = useExportControl({ kind, resourceId, relationship });

  return (
    <Button icon={isPlus && Download} {...exportControl} {...buttonProps}>
      {!isPlus && <PlusPill />}
    </Button>
  );
};

export default ExportButton;
