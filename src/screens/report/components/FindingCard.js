import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import EvidenceQuote from "../../../components/evidence/EvidenceQuote";
import SectionLabel from "../../../components/SectionLabel";
import { SECTION_STYLES } from "../sectionStyles";

const FindingCard = ({ section, title, text, evidence = [], themName }) => (
  <Card>
    <SectionLabel {...SECTION_STYLES[section]} label={title} />
    <AppText selectable>{text}</AppText>
    {evidence.map((item, index) => (
      <EvidenceQuote key={index} evidence={item} themName={themName} />
    ))}
  </Card>
);

export default FindingCard;
