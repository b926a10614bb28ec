import { present } from '../../store/overlays';
import { useColors } from '../../theme';
import ChoiceRow from './ChoiceRow';
import Group from './Group';
import Row from './Row';
import Sheet from './Sheet';

/** Offers `options` in a sheet, and resolves with the chosen one's `value`. */
export const choose = (menu) => present(MenuSheet, menu);

function MenuSheet({ title, options, current, close }) {
  const colors = useColors();
  return (
    <Sheet title={title}>
      <Group>
        {options.map(({ value, destructive, ...row }) =>
          current === undefined ? (
            <Row
              key={row.title}
              {...row}
              color={destructive ? colors.danger : undefined}
              mark={null}
              onPress={() => close(value)}
            />
          ) : (
            <ChoiceRow
              key={row.title}
              {...row}
              role="radio"
              checked={value === current}
              onPress={() => close(value)}
            />
          ),
        )}
      </Group>
    </Sheet>
  );
}
