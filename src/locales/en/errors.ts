export const errors = {
  outsideEditWindow: 'Only the last 3 days can be corrected',
  goalLimit: 'The diary holds up to {{goalLimit}} goals. Delete one to make room.',
  categoryLimit: 'The diary holds up to {{categoryLimit}} categories. Delete one to make room.',
  categoryNotEmpty: 'Move its goals to another category first.',
  invalidValue: "That couldn't be saved. Check what you entered.",
  notFound: 'That item has been deleted.',
  saveFailed: "Your latest changes aren't saved. The phone may be full.",
  crashTitle: 'Something went wrong',
  crashMessage: "This screen couldn't be shown. Your diary is still on this phone.",
};
