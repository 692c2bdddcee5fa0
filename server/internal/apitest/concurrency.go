package apitest

// CountConcurrentStatuses calls sendRequest from requestCount goroutines at once,
// and returns the number of responses with each status code.
func CountConcurrentStatuses(requestCount int, sendRequest func() Response) map[int]int {
	statusCodes := make(chan int)
	for range requestCount {
		go func() { statusCodes <- sendRequest().StatusCode }()
	}
	statusCounts := map[int]int{}
	for range requestCount {
		statusCounts[<-statusCodes]++
	}
	return statusCounts
}
