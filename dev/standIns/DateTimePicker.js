import { FONTS } from '../../src/theme';
import { FIRST_DAY, LAST_DAY } from '../../src/utils/time';

export default function DateTimePicker({ mode, value, onChange, accentColor, inSheet }) {
  return inSheet(
    <input
      required
      type={mode}
      aria-label={`Picked ${mode}`}
      defaultValue={value}
      {...(mode === 'date' && { min: FIRST_DAY, max: LAST_DAY })}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        font: `22px ${FONTS.regular}`,
        padding: 16,
        borderRadius: 18,
        border: `1px solid ${accentColor}`,
        background: 'none',
      }}
    />,
  );
}
