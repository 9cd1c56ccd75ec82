import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { type ColorFamily, FAMILY_SWATCHES } from "@/catalog/colorFamilies";
import { allHats } from "@/catalog/hats";
import { type HatFilters, searchHats } from "@/catalog/search";
import { HAT_STYLES } from "@/model/hat";
import { Chip } from "@/ui/Chip";
import { Sheet } from "@/ui/Sheet";
import { makeStyles } from "@/ui/theme";
import { space } from "@/ui/tokens";

type Filter = keyof HatFilters;

const VALUES: Record<Filter, readonly string[]> = {
  style: HAT_STYLES,
  brand: [...new Set(allHats().map(({ brand }) => brand))],
  color: Object.keys(FAMILY_SWATCHES),
};

const capitalized = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

function Dot({ family }: { family: ColorFamily }): ReactNode {
  return <View style={[useStyles().dot, { backgroundColor: FAMILY_SWATCHES[family] }]} />;
}

interface Props {
  query: string;
  filters: HatFilters;
  onChange(this: void, filters: HatFilters): void;
}

function Choices({ filter, query, filters, onChange }: Props & { filter: Filter }): ReactNode {
  const blanks = searchHats(query, { ...filters, [filter]: undefined });
  const countOf = (value: string): number =>
    blanks.filter(({ hat }) =>
      filter === "color"
        ? hat.colorways.some(({ parts }) => parts.front.family === value)
        : hat[filter] === value,
    ).length;
  return (
    <View style={useStyles().choices}>
      {[undefined, ...VALUES[filter]].map((value) => {
        const count = value === undefined ? blanks.length : countOf(value);
        return (
          <Chip
            key={value ?? ""}
            label={capitalized(value ?? `any ${filter}`)}
            count={count}
            leading={filter === "color" && value && <Dot family={value as ColorFamily} />}
            selected={value === filters[filter]}
            disabled={count === 0 && value !== undefined}
            onPress={() => onChange({ ...filters, [filter]: value })}
          />
        );
      })}
    </View>
  );
}

/** Style, Brand and Color. Each opens its choices, with the number of hats that each would leave. */
export function HatFilterChips({ query, filters, onChange }: Props): ReactNode {
  const [open, setOpen] = useState<Filter>();
  const choose = (chosen: HatFilters): void => {
    setOpen(undefined);
    onChange(chosen);
  };
  return (
    <>
      {(["style", "brand", "color"] as const).map((filter) => (
        <Chip
          key={filter}
          label={capitalized(filters[filter] ?? filter)}
          selected={filters[filter] !== undefined}
          leading={filter === "color" && filters.color && <Dot family={filters.color} />}
          trailingIcon={ChevronDown}
          onPress={() => setOpen(filter)}
          testID={`filter-${filter}`}
        />
      ))}
      {open && (
        <Sheet visible title={capitalized(open)} onClose={() => setOpen(undefined)}>
          <Choices filter={open} query={query} filters={filters} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  choices: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 1, borderColor: colors.outline },
}));
