package fakemodel

import (
	"regexp"
	"slices"
	"strings"

	"foldwell/server/internal/prompt"
)

// glossary alternates the terms that the fake model knows with their spellings in UniProt.
// A longer term precedes its prefix.
var glossary = parseGlossary(`黄酮醇合成酶=flavonol synthase,黄酮醇合酶=flavonol synthase,类黄酮=flavonoid,黄酮=flavonoid,
	黄素氧还蛋白=flavodoxin,溶菌酶=lysozyme,血红蛋白=hemoglobin,肌动蛋白=actin,水通道蛋白=aquaporin,视紫红质=rhodopsin,
	淀粉酶=amylase,木聚糖酶=xylanase,几丁质酶=chitinase,纤维素酶=cellulase,脂肪酶=lipase,角质酶=cutinase,半乳糖苷酶=galactosidase,内酰胺酶=lactamase,
	碳酸酐酶=carbonic anhydrase,二氢叶酸还原酶=dihydrofolate reductase,枯草杆菌蛋白酶=subtilisin,蛋白酶=protease,
	碱性磷酸酶=alkaline phosphatase,磷酸酶=phosphatase,脱氢酶=dehydrogenase,激酶=kinase,转运蛋白=transporter,
	绿色荧光蛋白=green fluorescent protein,表皮生长因子=epidermal growth factor,胰岛素=insulin,血清素=serotonin,
	5-羟色胺=serotonin,五羟色胺=serotonin,多巴胺=dopamine,乙酰胆碱=acetylcholine,大麻素=cannabinoid,
	GPCRs=G-protein coupled receptor,GPCR=G-protein coupled receptor,G蛋白偶联=G-protein coupled,G 蛋白偶联=G-protein coupled,受体=receptor,生物合成=biosynthesis,糖酵解=glycolysis,
	细胞凋亡=apoptosis,凋亡=apoptosis,细胞周期=cell cycle,大肠杆菌=E. coli,拟南芥=Arabidopsis,酵母=yeast,细菌=bacteria,
	真菌=fungi,古菌=archaea,植物=plants,哺乳动物=mammals,动物=animals,小鼠=mouse,大鼠=rat,人=human,鸡=Gallus`)

var (
	// wordPattern keeps an untranslated Chinese protein name, so that a search does not ignore it.
	wordPattern            = regexp.MustCompile(`[\p{Latin}\p{Greek}\d][\p{Latin}\p{Greek}\d_'-]*|\p{Han}{2,}(?:酶|蛋白|素)`)
	chineseStopWordPattern = regexp.MustCompile(`的|请|帮我|查找|查询|搜索|检索|寻找|筛选|列出|推荐|介绍|哪些|什么|这[个条种段]|该|候选|来源|来自|` +
		`有没有|几个|一些|预测|分析|提高|跨?膜|同源|互作|耐热|嗜热|碱性|酸性|通路|[找有中是与]`)
	organismPattern = regexp.MustCompile(`\b(?:from|in) ([A-Z][a-z]+(?: [a-z]+(?:us|is|a|ae|ens|um|i|er))?)\b|` +
		`(?i:\b(humans?|mouse|rat|yeast|plants?|animals?|mammals?|mammalian|fish|insects?|bacterial?|fungi|fungal|archaeal?|` +
		`E\. ?coli|Arabidopsis|Bacillus|Drosophila|Gallus)\b)`)

	stopWords = strings.Fields(`a about active activity all an analyse analyze and any are associated at be belong best better bind binding
		binds bl21 blast boost can candidate candidates catalog catalogue could database degrade degrading design details do does enhance entry enzyme enzymes estimate find for
		from function functions gene give good gravy has have help higher homolog homologs homologue homologues how i identify improve in increase
		info information interact interacts involved is it its kcat know known ligand ligands likely list localised localized look looking lookup make
		match me melting members membrane might mine mining more mutation mutations my need now of on optimal optimise optimize optimum organism
		organisms part participate partners pathway pathways ph please point possible predict produce properties protein proteins purify
		raise related screen search sequence sequences should show signaling signalling similar site solubility soluble some source sources species stabilise
		stabilize stability stable suggest take tell that the them there thermostability this to uniprot unknown up want
		we what what's where which who will with work works would you`)
)

func parseGlossary(text string) []string {
	var pairs []string
	for item := range strings.SplitSeq(text, ",") {
		term, spelling, _ := strings.Cut(strings.TrimSpace(item), "=")
		pairs = append(pairs, term, " "+spelling+" ")
	}
	return pairs
}

// findTypedTerm returns the question's own term for a spelling in the glossary, or else spelling.
func findTypedTerm(question Question, spelling string) string {
	for pair := range slices.Chunk(glossary, 2) {
		if strings.TrimSpace(pair[1]) == spelling && strings.Contains(question.Text, pair[0]) {
			return pair[0]
		}
	}
	return spelling
}

// subjectText is the part of a question, with its terms in English, that no pattern has consumed.
type subjectText string

func newSubjectText(question Question) *subjectText {
	return new(subjectText(strings.NewReplacer(glossary...).Replace(question.Text)))
}

// cutMatch removes the first match of pattern and returns its non-empty groups.
func (t *subjectText) cutMatch(pattern *regexp.Regexp) []string {
	match := pattern.FindStringSubmatch(string(*t))
	if match == nil {
		return nil
	}
	*t = subjectText(strings.Replace(string(*t), match[0], " ", 1))
	return slices.DeleteFunc(match[1:], func(group string) bool { return group == "" })
}

func (t *subjectText) cutPhrase(pattern *regexp.Regexp) string {
	return strings.Join(t.cutMatch(pattern), " ")
}

// joinKeywords returns the remaining words without stopWords.
func (t subjectText) joinKeywords() string {
	words := wordPattern.FindAllString(chineseStopWordPattern.ReplaceAllString(string(t), " "), -1)
	return strings.Join(slices.DeleteFunc(words, func(word string) bool { return slices.Contains(stopWords, strings.ToLower(word)) }), " ")
}

// removeSequenceNames returns the question's text without the names of the conversation's sequences,
// which may contain keywords and mutations.
func removeSequenceNames(question Question) string {
	var pairs []string
	for _, sequence := range slices.SortedFunc(slices.Values(question.Sequences), func(a, b prompt.Sequence) int { return len(b.Name) - len(a.Name) }) {
		pairs = append(pairs, sequence.Name, " ")
	}
	return strings.NewReplacer(pairs...).Replace(question.Text)
}
