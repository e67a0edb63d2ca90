// The library's mock never reports that a sheet has closed.
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
  class BottomSheet extends libraryMock.default {
    close() {
      this.props.onClose();
    }
  }
  return { ...libraryMock, __esModule: true, default: BottomSheet };
});
