import {
  buildProjectFormValues,
  parseProjectFormValues,
  pickChangedProjectFields,
} from '../../../tools/domain/projectForm';

it('names a project by its address when the name is blank', () => {
  const values = { ...buildProjectFormValues(null), address: ' 12 Oak St ', name: ' ' };

  expect(parseProjectFormValues(values).name).toBe('12 Oak St');
});

it('picks both coordinates when one changed', () => {
  const previousFields = { name: 'Gutters', lat: 1, lng: 2 };

  expect(pickChangedProjectFields(previousFields, { ...previousFields, lat: 3 })).toEqual({
    lat: 3,
    lng: 2,
  });
});
