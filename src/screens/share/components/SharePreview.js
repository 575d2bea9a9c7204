import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";

import Button from "../../../components/Button";
import Screen from "../../../components/Screen";
import ScreenHeader from "../../../components/ScreenHeader";
import { useTranslate } from "../../../i18n";
import { useShareImage } from "../hooks/useShareImage";
import ImagePreview from "./ImagePreview";
import ShareImage from "./ShareImage";

/**
 * The screen that previews and shares the image of `renderContent(scale)`. `contentKey` changes
 * whenever that content does, and `children` are the options under the preview.
 */
const SharePreview = ({ fileName, disclaimer, contentKey, renderContent, isLoading, children }) => {
  const t = useTranslate();
  const { imageRef, shareImage, isSharing } = useShareImage(fileName);
  const [fittedKey, setFittedKey] = useState(null);

  const footer = (
    <Button
      icon={Share2}
      label={t("share.send")}
      isLoading={isLoading || isSharing}
      isDisabled={fittedKey !== contentKey}
      onPress={shareImage}
    />
  );

  return (
    <Screen header={<ScreenHeader isModal title={t("share.title")} />} footer={footer}>
      <ImagePreview>
        <ShareImage
          key={contentKey}
          ref={imageRef}
          disclaimer={disclaimer}
          onFit={() => setFittedKey(contentKey)}
        >
          {renderContent}
        </ShareImage>
      </ImagePreview>
      {children}
    </Screen>
  );
};

export default SharePreview;
