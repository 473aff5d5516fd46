export interface PictureFormat {
  width: number;
  height: number;
  /** Empty border as a fraction of `height`. Shadows and close-ups fade out across it. */
  marginRatio: number;
}

export interface PictureRequest {
  moduleUrl: string;
  pictureName: string;
  format: PictureFormat;
}

export interface ContactSheetCell {
  imageUrl: string;
  title: string;
  text: string;
}

/** The functions that the render page exposes to Node. Images are PNG data URLs. */
export interface PageApi {
  listPictureNames(moduleUrl: string): Promise<string[]>;
  renderPicture(request: PictureRequest): Promise<string>;
  drawContactSheet(cells: ContactSheetCell[], columnCount: number): Promise<string>;
}

declare global {
  var pageApi: PageApi;
}
