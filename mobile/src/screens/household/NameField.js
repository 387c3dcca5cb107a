import { useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import SheetInput from "../../components/inputs/SheetInput";
import TextBox from "../../components/inputs/TextBox";
import Wrap from "../../components/layout/Wrap";
import View from "../../components/primitives/View";
import { nameProblem } from "../../domain/household/people";
import { TEXT_LIMITS } from "../../domain/records/textLimits";
import { selectPeople } from "../../store/household/household";

const READY_NAMES = ["Me", "Partner", "Child", "Youngest", "Eldest"];

/** A person's name. One who `isNew` can be named without typing. */
export default function NameField({ name, isNew, problem, onChange }) {
  const people = useSelector(selectPeople);
  return (
    <View>
      <TextBox
        as={SheetInput}
        label="Name"
        placeholder={isNew ? "Type a name, or tap one" : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        limit={TEXT_LIMITS.personName}
        problem={problem}
        value={name}
        onChangeText={onChange}
      />
      {isNew && (
        <Wrap>
          {READY_NAMES.filter((each) => !nameProblem(each, people)).map((each) => (
            <Chip
              key={each}
              small
              label={each}
              isOn={each === name}
              onPress={() => onChange(each)}
            />
          ))}
        </Wrap>
      )}
    </View>
  );
}
