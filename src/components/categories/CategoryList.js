import { useServices } from '../../hooks/useServices';
import { counted } from '../../utils/quantities';
import Group from '../common/Group';
import IconButton from '../common/IconButton';
import { choose } from '../common/MenuSheet';
import { openTimeline } from '../common/navigation';
import Page from '../common/Page';
import Row from '../common/Row';
import { editCategory } from './CategorySheet';
import { deleteCategory } from './deleteCategory';

const rowProps = (category) => ({
  icon: category.icon,
  color: category.color,
  title: category.name,
  detail: counted(category.count, 'moment'),
  onPress: () => openTimeline(category),
});

export default function CategoryList({ categories, uncategorised }) {
  const services = useServices();

  async function showOptions(category) {
    const choice = await choose({
      title: category.name,
      options: [
        { value: 'edit', icon: 'pencil', title: 'Edit', detail: 'Name, colour and icon' },
        { value: 'delete', icon: 'trash-outline', title: 'Delete', destructive: true },
      ],
    });
    if (choice === 'edit') await editCategory({ category });
    if (choice === 'delete') await deleteCategory(services, category);
  }

  return (
    <Page>
      <Group>
        {categories.map((category) => (
          <Row
            key={category.id}
            {...rowProps(category)}
            action={
              <IconButton
                label={`Options for ${category.name}`}
                icon="ellipsis-horizontal"
                kind="plain"
                onPress={() => showOptions(category)}
              />
            }
          />
        ))}
      </Group>
      <Group>
        <Row {...rowProps(uncategorised)} />
      </Group>
    </Page>
  );
}
