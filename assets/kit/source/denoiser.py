"""Open Image Denoise 2 through its C API, because Debian's Blender is built without it."""

from array import array
from ctypes import CDLL, byref, c_char_p, c_size_t, c_void_p
from pathlib import Path

DEVICE_TYPE_CPU = 1
FORMAT_FLOAT3 = 3
RGBA_PIXEL_STRIDE = 16


def denoise_pixels(
    library_path: Path, passes: dict[str, "array[float]"], size: int, thread_count: int
) -> "array[float]":
    """Return denoised RGBA pixels. passes holds square RGBA "color", "albedo" and "normal"."""
    library = CDLL(str(library_path))
    library.oidnNewDevice.restype = library.oidnNewFilter.restype = c_void_p
    device = c_void_p(library.oidnNewDevice(DEVICE_TYPE_CPU))
    library.oidnSetDeviceInt(device, b"numThreads", thread_count)
    library.oidnSetDeviceBool(device, b"setAffinity", False)
    library.oidnCommitDevice(device)

    output = array("f", passes["color"])
    image_filter = c_void_p(library.oidnNewFilter(device, b"RT"))
    # Width, height, byte offset, pixel stride and row stride (0 means packed rows).
    layout = [c_size_t(value) for value in (size, size, 0, RGBA_PIXEL_STRIDE, 0)]
    for name, pixels in {**passes, "output": output}.items():
        address = c_void_p(pixels.buffer_info()[0])
        library.oidnSetSharedFilterImage(
            image_filter, name.encode(), address, FORMAT_FLOAT3, *layout
        )
    library.oidnSetFilterBool(image_filter, b"hdr", True)
    library.oidnCommitFilter(image_filter)
    library.oidnExecuteFilter(image_filter)

    message = c_char_p()
    if error_code := library.oidnGetDeviceError(device, byref(message)):
        raise RuntimeError(f"Open Image Denoise failed with code {error_code}: {message.value!r}")
    library.oidnReleaseFilter(image_filter)
    library.oidnReleaseDevice(device)
    return output
