import OptionCard from "./OptionCard";
import Sheet from "./Sheet";

/** Closes with the `value` of the chosen option. An option's other properties go to OptionCard. */
const OptionSheet = ({ title, body, options, selectedValue, onClose }) => (
  <Sheet title={title} body={body} onClose={onClose}>
    {options.map(({ value, ...cardProps }) => (
      <OptionCard
        key={value}
        isSelected={value === selectedValue}
        onPress={() => onClose(value)}
        {...cardProps}
      />
    ))}
  </Sheet>
);

export default OptionSheet;
