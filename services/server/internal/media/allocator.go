package media

/*
#include <stdlib.h>

#ifdef __GLIBC__
#include <malloc.h>
static void set_mmap_threshold(int byte_count) { mallopt(M_MMAP_THRESHOLD, byte_count); }
#else
static void set_mmap_threshold(int byte_count) {}
#endif
*/
import "C"

import "github.com/h2non/bimg"

// mmapThreshold is the size from which glibc returns a freed allocation to the system. By default
// it grows to 32 MiB, and then every thread's arena retains the decoded images that it has freed.
const mmapThreshold = 1 << 20

func init() {
	C.set_mmap_threshold(mmapThreshold)
	// No operation is repeated, so the cache would only retain decoded images.
	bimg.VipsCacheSetMax(0)
}
