package fakemodel

import (
	"regexp"
	"slices"
	"strings"
)

// glossary alternates the terms that the fake model can translate with their spellings in UniProt.
// A longer term precedes its prefix.
var glossary = parseGlossary(`黄酮醇合成酶=flavonol synthase,黄酮醇合酶=flavonol synthase,查尔酮合酶=chalcone synthase,类黄酮=flavonoid,黄酮=flavonoid,
	黄素氧还蛋白=flavodoxin,溶菌酶=lysozyme,血红蛋白=hemoglobin,haemoglobin=hemoglobin,肌动蛋白=actin,水通道蛋白=aquaporin,视紫红质=rhodopsin,
	淀粉酶=amylase,木聚糖酶=xylanase,几丁质酶=chitinase,纤维素酶=cellulase,脂肪酶=lipase,角质酶=cutinase,半乳糖苷酶=galactosidase,内酰胺酶=lactamase,
	碳酸酐酶=carbonic anhydrase,二氢叶酸还原酶=dihydrofolate reductase,DHFR=dihydrofolate reductase,核糖核酸酶=ribonuclease,
	枯草杆菌蛋白酶=subtilisin,胰蛋白酶=trypsin,蛋白酶=protease,碱性磷酸酶=alkaline phosphatase,磷酸酶=phosphatase,
	乙醇脱氢酶=alcohol dehydrogenase,脱氢酶=dehydrogenase,酪氨酸=tyrosine,激酶=kinase,转运蛋白=transporter,转运体=transporter,离子通道=ion channel,
	绿色荧光蛋白=green fluorescent protein,GFP=green fluorescent protein,表皮生长因子=epidermal growth factor,干扰素=interferon,胰岛素=insulin,
	血清素=serotonin,5-羟色胺=serotonin,五羟色胺=serotonin,多巴胺=dopamine,乙酰胆碱=acetylcholine,大麻素=cannabinoid,血红素=heme,
	GPCRs=G-protein coupled receptors,GPCR=G-protein coupled receptor,G蛋白偶联=G-protein coupled,G 蛋白偶联=G-protein coupled,受体=receptor,
	生物合成=biosynthesis,糖酵解=glycolysis,细胞凋亡=apoptosis,凋亡=apoptosis,细胞周期=cell cycle,
	大肠杆菌=E. coli,芽孢杆菌=Bacillus,拟南芥=Arabidopsis,果蝇=Drosophila,酵母=yeast,细菌=bacteria,真菌=fungi,古菌=archaea,
	植物=plants,哺乳动物=mammals,动物=animals,小鼠=mouse,大鼠=rat,人=human,鸡=Gallus,chicken=Gallus`)

var glossaryReplacer = strings.NewReplacer(glossary...)

// stopWords are never part of the name of a protein, a ligand or a pathway. The groups are function
// words, words of a request, and words of a research task.
var stopWords = strings.Fields(`
	a about after again against all also am an and any anything are as at be been between both but by can could did do does each for from
	had has have here how i if in instead into is it its just let me might more most much my no not now of ok on one ones or
	other our out same should so some something than that the their them then there these they this those through to too under up us via
	was we were what when where whether which who why will with within would you your

	able available best better buy candidate candidates check compare describe details explain find get give good got hello help hey hi idea
	identify info information interested know known like likely list look looking lookup make need new overview please possible
	recommend right run screen screening search see shortlist show suggest summarise summarize take tell thank thanks think try use used using want

	3d activate activates activity active analyse analyze assay associated belong bind binding binds bl21 blast boost break down catalog catalogue clone code contain
	database decrease degrade degrading design disease dna enhance entry enzyme enzymes estimate express fasta function functions gene
	gravy higher homolog homologs homologue homologues improve increase interact interacts involved iptg kcat ligand ligands
	localised localized located makes match melting members membrane microbes microorganisms mine mining mutant mutation mutations
	optimal optimise optimize optimum orf organism organisms origin part participate partners pathway pathways pbs pdb ph pi point
	predict produce produces properties protein proteins purify raise related sequence sequences signal signaling signalling similar site
	solubility soluble source sources species stabilise stabilize stability stable strains target targets thermostability uniprot
	unknown variant variants work works`)

var chineseStopWordPattern = regexp.MustCompile(`的|请|帮我|我[想要]?|需要|查找|查询|搜索|检索|寻找|筛选|列出|推荐|介绍|了解|一下|哪[些个种]|什么|` +
	`[这那一几][个条种段些]|该|候选|来源|来自|有没有|可能|可以|预测|分析|提高|相关|跨?膜|同源|互作|耐热|嗜热|碱性|酸性|通路|目[标的]|重组|` +
	`酶[活切]|因素|影响|表达|纯化|设计|[找有中是与和让把对为会能在]`)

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
