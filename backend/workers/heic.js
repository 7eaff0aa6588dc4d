// Phones store a HEIC photo as a grid of small tiles. The JavaScript wrapper of libheif decodes the
// whole grid at once, which takes 15 bytes per pixel, so this module uses the C API of
// heif_tiling.h. In that API's WebAssembly form, a returned heif_error is the first argument.
// @ts-expect-error The package has types for the module, but none for this entry point.
import libheifBundle from 'libheif-js/wasm-bundle.js';

/** @type {import('libheif-js/libheif-wasm/libheif').MainModule} */
const libheif = libheifBundle;
/** @type {{ HEAPU8: Uint8Array, HEAPU32: Uint32Array }} */
const memory = libheif;

const COLORSPACE_RGB = 1;
const CHROMA_INTERLEAVED_RGB = 10;
const CHANNEL_INTERLEAVED = 10;
const APPLY_ROTATION = 1;
const DEFAULT_OPTIONS = 0;
const CHANNEL_COUNT = 3;
// The sum of 16 x 16 samples is the most that fits in 16 bits.
const MAX_SHRINK_FACTOR = 16;

// The positions of the 32-bit fields in the structs heif_error and heif_image_tiling.
const ERROR_FIELDS = { code: 0, subcode: 1 };
const TILING_FIELDS = {
  columnCount: 1,
  rowCount: 2,
  tileWidth: 3,
  tileHeight: 4,
  topOffset: 7,
  leftOffset: 8,
};

// Every call writes its heif_error and its out parameter here. The size holds either struct.
const MAX_STRUCT_BYTES = 128;
const errorPointer = libheif._malloc(MAX_STRUCT_BYTES);
const resultPointer = libheif._malloc(MAX_STRUCT_BYTES);

/**
 * @typedef {{ width: number, height: number, pixels: Uint8Array }} RgbImage
 * @typedef {{ width: number, height: number, shrinkFactor: number, sums: Uint16Array }} Canvas
 */

/** @param {number} pointer */
function readField(pointer, fieldIndex = 0) {
  return memory.HEAPU32[pointer / 4 + fieldIndex] ?? 0;
}

function throwOnError() {
  const code = readField(errorPointer, ERROR_FIELDS.code);
  const subcode = readField(errorPointer, ERROR_FIELDS.subcode);
  if (code !== 0) throw new Error(`libheif error ${code}.${subcode}`);
}

/** @param {number} handle */
function readTiling(handle) {
  libheif._heif_image_handle_get_image_tiling(errorPointer, handle, APPLY_ROTATION, resultPointer);
  throwOnError();
  const columnCount = readField(resultPointer, TILING_FIELDS.columnCount);
  const rowCount = readField(resultPointer, TILING_FIELDS.rowCount);
  const tileWidth = readField(resultPointer, TILING_FIELDS.tileWidth);
  const tileHeight = readField(resultPointer, TILING_FIELDS.tileHeight);
  // Rotation can move the grid's overhang to the top or left. libheif's top_offset and left_offset
  // are then nonzero, but they measure the visible part of the edge tile and not the overhang.
  const overhangY = rowCount * tileHeight - libheif._heif_image_handle_get_height(handle);
  const overhangX = columnCount * tileWidth - libheif._heif_image_handle_get_width(handle);
  const topOffset = readField(resultPointer, TILING_FIELDS.topOffset) > 0 ? overhangY : 0;
  const leftOffset = readField(resultPointer, TILING_FIELDS.leftOffset) > 0 ? overhangX : 0;
  return { columnCount, rowCount, tileWidth, tileHeight, topOffset, leftOffset };
}

/**
 * Returns a heif_image, which the caller releases.
 * @param {number} handle
 * @param {number} column
 * @param {number} row
 */
function decodeTile(handle, column, row) {
  libheif._heif_image_handle_decode_image_tile(
    errorPointer,
    handle,
    resultPointer,
    COLORSPACE_RGB,
    CHROMA_INTERLEAVED_RGB,
    DEFAULT_OPTIONS,
    column,
    row,
  );
  throwOnError();
  return readField(resultPointer);
}

/**
 * Each canvas pixel sums a square of shrinkFactor x shrinkFactor pixels of the image.
 * @param {number} handle
 * @param {number} minLongSide
 * @returns {Canvas}
 */
function createCanvas(handle, minLongSide) {
  const fullWidth = libheif._heif_image_handle_get_width(handle);
  const fullHeight = libheif._heif_image_handle_get_height(handle);
  const idealFactor = Math.max(1, Math.floor(Math.max(fullWidth, fullHeight) / minLongSide));
  const shrinkFactor = Math.min(idealFactor, MAX_SHRINK_FACTOR, fullWidth, fullHeight);
  const width = Math.floor(fullWidth / shrinkFactor);
  const height = Math.floor(fullHeight / shrinkFactor);
  return { width, height, shrinkFactor, sums: new Uint16Array(width * height * CHANNEL_COUNT) };
}

/**
 * Adds each pixel of `tile` to the canvas pixel that covers it. Edge tiles overhang the image.
 * @param {Canvas} canvas
 * @param {number} tile
 * @param {number} left
 * @param {number} top
 */
function addTile({ width, height, shrinkFactor, sums }, tile, left, top) {
  const plane = libheif._heif_image_get_plane_readonly(tile, CHANNEL_INTERLEAVED, resultPointer);
  const stride = readField(resultPointer);
  const heap = memory.HEAPU8;
  const right = left + libheif._heif_image_get_width(tile, CHANNEL_INTERLEAVED);
  const bottom = top + libheif._heif_image_get_height(tile, CHANNEL_INTERLEAVED);

  for (let y = Math.max(0, top); y < Math.min(bottom, height * shrinkFactor); y++) {
    for (let x = Math.max(0, left); x < Math.min(right, width * shrinkFactor); x++) {
      const source = plane + (y - top) * stride + (x - left) * CHANNEL_COUNT;
      const pixelIndex = Math.floor(y / shrinkFactor) * width + Math.floor(x / shrinkFactor);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const target = pixelIndex * CHANNEL_COUNT + channel;
        sums[target] = (sums[target] ?? 0) + (heap[source + channel] ?? 0);
      }
    }
  }
}

/**
 * Nothing frees the file or the context, because the process exits after one image.
 * @param {Uint8Array} bytes
 */
function openPrimaryImage(bytes) {
  const context = libheif._heif_context_alloc();
  const file = libheif._malloc(bytes.length);
  memory.HEAPU8.set(bytes, file);
  libheif._heif_context_read_from_memory_without_copy(
    errorPointer,
    context,
    file,
    bytes.length,
    DEFAULT_OPTIONS,
  );
  throwOnError();
  libheif._heif_context_get_primary_image_handle(errorPointer, context, resultPointer);
  throwOnError();
  return readField(resultPointer);
}

/**
 * Decodes the primary image upright, shrunk by the largest whole factor that keeps its long side at
 * `minLongSide` or more. Returns null if one tile exceeds `maxTilePixels`. Throws if it is corrupt.
 * @param {Uint8Array} bytes
 * @param {number} minLongSide
 * @param {number} maxTilePixels
 * @returns {RgbImage | null}
 */
export function decodeHeic(bytes, minLongSide, maxTilePixels) {
  const handle = openPrimaryImage(bytes);
  const { columnCount, rowCount, tileWidth, tileHeight, topOffset, leftOffset } =
    readTiling(handle);
  if (tileWidth * tileHeight > maxTilePixels) return null;

  const canvas = createCanvas(handle, minLongSide);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const tile = decodeTile(handle, column, row);
      addTile(canvas, tile, column * tileWidth - leftOffset, row * tileHeight - topOffset);
      libheif._heif_image_release(tile);
    }
  }

  const { width, height, shrinkFactor, sums } = canvas;
  const pixels = new Uint8Array(sums.length);
  sums.forEach((sum, index) => {
    pixels[index] = Math.round(sum / shrinkFactor ** 2);
  });
  return { width, height, pixels };
}
