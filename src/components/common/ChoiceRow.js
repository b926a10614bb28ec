import Icon from './Icon';
import Row from './Row';

/** A Row with the role 'radio' or 'checkbox'. */
export default function ChoiceRow({ checked, ...props }) {
  const mark = (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={checked ? 'accent' : 'muted'}
    />
  );
  return <Row aria-checked={checked} mark={mark} {...props} />;
}
